import type { Page } from "@playwright/test";

import { getButton } from "../dev/browser/previewPage";

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).click();
}

export async function clickRadios(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole("radio", { name, exact: true }).click();
}

export async function openTab(page: Page, name: "Dashboard" | "History" | "Students") {
  await page.getByRole("tab", { name }).click();
}

async function submitStudentForm(page: Page, name: string, gradeLabel: string) {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await clickRadios(page, gradeLabel);
  await clickButtons(page, "Save");
}

/** Creates the suggested year 2026-27, Ada in grade 7, Math and Reading. */
export async function completeFirstRun(page: Page) {
  await clickButtons(page, "Continue", "Save", /^Add a student/);
  await submitStudentForm(page, "Ada", "Grade 7");
  await clickButtons(page, /^Add subjects/);
  await clickRadios(page, "Math");
  await clickButtons(page, "Save and add another");
  await page.getByText("Math added").waitFor();
  await clickRadios(page, "Reading");
  await clickButtons(page, "Save");
}

export async function addStudent(page: Page, name: string, gradeLabel: string) {
  await openTab(page, "Students");
  await clickButtons(page, /^Add (a )?student$/);
  await submitStudentForm(page, name, gradeLabel);
}
