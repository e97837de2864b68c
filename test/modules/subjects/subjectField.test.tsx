import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { buildSubject, createSeed } from "../../support/seeds";

async function selectAmongSubjects(subjectCount: number) {
  const subjects = Array.from({ length: subjectCount }, (_, index) =>
    buildSubject({ name: `Unit ${index + 1}` }),
  );
  const app = await renderApp({ route: "/logs/new", seed: createSeed({ subjects }) });
  await app.user.press(screen.getByRole("radio", { name: "Unit 3" }));
  return app;
}

function listSubjectNames() {
  return screen
    .getAllByRole("radio", { name: /^Unit/ })
    .map((chip) => chip.props.accessibilityLabel);
}

test("keeps 15 subjects visible after a selection", async () => {
  await selectAmongSubjects(15);

  expect(listSubjectNames()).toHaveLength(15);
});

test("collapses 16 subjects to the selected one", async () => {
  await selectAmongSubjects(16);

  expect(listSubjectNames()).toEqual(["Unit 3"]);
});

test("Change offers the other subjects of a collapsed field", async () => {
  const { user } = await selectAmongSubjects(16);

  await user.press(getButton("Change subject"));
  await user.press(screen.getByRole("radio", { name: "Unit 16" }));

  expect(listSubjectNames()).toEqual(["Unit 16"]);
});
