import type { ReactElement } from "react";

import { StackScreen } from "@/components/screens/StackScreen";

import { PreferenceRows } from "../components/PreferenceRows";
import { RecordRows } from "../components/RecordRows";
import { SchoolRows } from "../components/SchoolRows";
import { SupportRows } from "../components/SupportRows";

export function SettingsScreen(): ReactElement {
  return (
    <StackScreen title="Settings">
      <SchoolRows />
      <RecordRows />
      <PreferenceRows />
      <SupportRows />
    </StackScreen>
  );
}
