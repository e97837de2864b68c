import { render } from "@testing-library/react-native";
import { useLayoutEffect } from "react";

import { DeferredContent } from "@/components/content/DeferredContent";

function CommitReporter({ name, onCommit }: { name: string; onCommit: (name: string) => void }) {
  useLayoutEffect(() => onCommit(name), [name, onCommit]);
  return null;
}

test.each([
  [true, ["sibling", "child"]],
  [false, ["child", "sibling"]],
])("with isDeferred %p, the commit order is %p", (isDeferred, expectedOrder) => {
  const onCommit = jest.fn();

  render(
    <>
      <DeferredContent isDeferred={isDeferred}>
        <CommitReporter name="child" onCommit={onCommit} />
      </DeferredContent>
      <CommitReporter name="sibling" onCommit={onCommit} />
    </>,
  );

  expect(onCommit.mock.calls.flat()).toEqual(expectedOrder);
});
