import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/navigation/TabBar";
import type { Tab } from "@/components/navigation/TabCapsule";

import { InvalidPreferencesDialog } from "./InvalidPreferencesDialog";

const TABS: readonly Tab[] = [
  { routeName: "index", label: "Dashboard", icon: "home" },
  { routeName: "history", label: "History", icon: "time" },
  { routeName: "students", label: "Students", icon: "people" },
];

export function TabsLayout(): ReactElement {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={TABS}
            selectedIndex={state.index}
            onSelect={(tab) => navigation.navigate(tab.routeName)}
            action={{ label: "Log activity", onPress: () => router.navigate("/logs/new") }}
          />
        )}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
      <InvalidPreferencesDialog />
    </>
  );
}
