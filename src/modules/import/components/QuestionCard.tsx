import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/content/Badge";
import { Card } from "@/components/content/Card";
import { Text } from "@/components/content/Text";
import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { spacing } from "@/theme/tokens";

import type { Answers, Question } from "../model/entries/question";

interface QuestionCardProps {
  questions: readonly Question[];
  onAnswer: (answer: Answers) => void;
}

export function QuestionCard({ questions, onAnswer }: QuestionCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.badge}>
        <Badge label="Please check" tone="warning" />
      </View>
      {questions.map(({ key, prompt, options }) => (
        <View key={key} role="radiogroup" aria-label={prompt} style={styles.question}>
          <Text variant="bodyStrong">{prompt}</Text>
          <ChipGroup>
            {options.map(({ label, answer, isSelected }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={isSelected}
                onPress={() => onAnswer(answer)}
              />
            ))}
          </ChipGroup>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start" },
  question: { gap: spacing.sm },
});
