import { fireEvent, screen } from "@testing-library/react-native";

import { subjectTypes } from "@/database/schema";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { CORE_TYPE_ID, ELECTIVE_TYPE_ID, type Seed, seedSingleStudent } from "../../support/seeds";

const route = "/subjects/new";
const deleteAllTypes: Seed = (transaction) => transaction.delete(subjectTypes);

function getRadio(name: string) {
  return screen.getByRole("radio", { name });
}

describe("Save", () => {
  test("stores the trimmed name, the type and the color", async () => {
    const { user, database } = await renderApp({ route });
    await user.paste(screen.getByLabelText("Name"), " Piano ");
    await user.press(getRadio("Elective"));
    await user.press(getRadio("Violet"));

    await user.press(getButton("Save"));

    expect((await database.readTables()).subjects).toMatchObject([
      { name: "Piano", typeId: ELECTIVE_TYPE_ID, color: "#5B4FA2", isArchived: false },
    ]);
  });

  test("shows an inline error for a blank name", async () => {
    const { user } = await renderApp({ route });

    await user.press(getButton("Save"));

    expect(screen.getByText("Enter a name.")).toBeVisible();
  });

  test("shows an inline error for a name that the type already has", async () => {
    const { user } = await renderApp({ route, seed: seedSingleStudent });
    await user.paste(screen.getByLabelText("Name"), "MATH");

    await user.press(getButton("Save"));

    expect(screen.getByText("This type already has a subject with this name.")).toBeVisible();
  });

  test.each(["Save", "Save and add another"])(
    "keeps the form values when the write of %s fails",
    async (buttonName) => {
      const { user, database } = await renderApp({ route });
      await user.press(getRadio("Math"));
      database.failNextStatement(/^COMMIT/);

      await user.press(getButton(buttonName));

      expect(screen.getByText("Couldn't save — try again")).toBeVisible();
      expect(screen.getByLabelText("Name")).toHaveDisplayValue("Math");
    },
  );
});

describe("defaults", () => {
  test("preselects a color that no subject uses", async () => {
    await renderApp({ route, seed: seedSingleStudent });

    expect(getRadio("Rose")).toBeChecked();
  });

  test("preselects the type in the typeId parameter", async () => {
    await renderApp({ route: `${route}?typeId=${ELECTIVE_TYPE_ID}` });

    expect(getRadio("Elective")).toBeChecked();
  });

  test("preselects the first type for an unknown typeId parameter", async () => {
    await renderApp({ route: `${route}?typeId=missing` });

    expect(getRadio("Core")).toBeChecked();
  });
});

describe("a suggestion", () => {
  test("fills in its name and its type", async () => {
    const { user } = await renderApp({ route });

    await user.press(getRadio("Art"));

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Art");
    expect(getRadio("Elective")).toBeChecked();
  });

  test("keeps a type that the user selected", async () => {
    const { user } = await renderApp({ route });
    await user.press(getRadio("Core"));

    await user.press(getRadio("Art"));

    expect(getRadio("Core")).toBeChecked();
  });

  test("keeps the type in the typeId parameter", async () => {
    const { user } = await renderApp({ route: `${route}?typeId=${CORE_TYPE_ID}` });

    await user.press(getRadio("Art"));

    expect(getRadio("Core")).toBeChecked();
  });
});

describe("Save and add another", () => {
  async function addMath() {
    const app = await renderApp({ route });
    await app.user.press(getRadio("Math"));
    await app.user.press(getButton("Save and add another"));
    return app;
  }

  test("shows a confirmation above an empty form", async () => {
    await addMath();

    expect(screen.getByText("Math added")).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
  });

  test("removes the saved name from the suggestions", async () => {
    await addMath();

    expect(screen.queryByRole("radio", { name: "Math" })).toBeNull();
  });

  test("gives the next subject its own type and color", async () => {
    const { user, database } = await addMath();
    await user.press(getRadio("PE"));

    await user.press(getButton("Save"));

    expect((await database.readTables()).subjects).toMatchObject([
      { name: "Math", typeId: CORE_TYPE_ID, color: "#2B5797" },
      { name: "PE", typeId: ELECTIVE_TYPE_ID, color: "#B02F5A" },
    ]);
  });

  test("closes after the next Save", async () => {
    const { user, router } = await addMath();
    await user.press(getRadio("PE"));

    await user.press(getButton("Save"));

    expect(router.getPathname()).toBe("/");
  });

  test("closes without a question after Done", async () => {
    const { user, router } = await addMath();

    await user.press(getButton("Done"));

    expect(router.getPathname()).toBe("/");
  });

  test("writes once for a double tap", async () => {
    const { user, services } = await renderApp({ route });
    await user.press(getRadio("Math"));

    fireEvent.press(getButton("Save and add another"));
    fireEvent.press(getButton("Save and add another"));
    await flushUpdates();

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("saves a typed name after the form was reset", async () => {
    const { user, database } = await addMath();
    await user.paste(screen.getByLabelText("Name"), "Latin");
    await user.press(getRadio("Olive"));

    await user.press(getButton("Save"));

    expect((await database.readTables()).subjects).toMatchObject([
      { name: "Math" },
      { name: "Latin", color: "#556B14" },
    ]);
  });
});

describe("with no types", () => {
  test("shows an inline error for the missing type", async () => {
    const { user } = await renderApp({ route, seed: deleteAllTypes });
    await user.press(getRadio("Math"));

    await user.press(getButton("Save"));

    expect(screen.getByText("Choose a type.")).toBeVisible();
  });

  test("saves the subject with a type added from the form", async () => {
    const { user, database } = await renderApp({ route, seed: deleteAllTypes });
    await user.press(getRadio("Math"));
    await user.press(getButton("New type"));
    await user.paste(screen.getByLabelText("Type name"), "Required");
    await user.press(getButton("Save"));

    await user.press(getButton("Save"));

    expect(await database.readTables()).toMatchObject({
      subjectTypes: [{ name: "Required" }],
      subjects: [{ name: "Math" }],
    });
  });
});
