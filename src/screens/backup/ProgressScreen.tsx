import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/assets/illustrations';
import { Illustration } from '@/components/Illustration';
import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { LongTaskState } from '@/hooks/useLongTask';
import { spacing } from '@/theme';

interface ProgressScreenProps {
  illustration: IllustrationName;
  title: string;
  task: Pick<LongTaskState, 'progress' | 'cancelTask'>;
}

export function ProgressScreen({ illustration, title, task }: ProgressScreenProps): ReactElement {
  return (
    <ScrollScreen>
      <View style={styles.content}>
        <View style={styles.illustration}>
          <Illustration name={illustration} />
        </View>
        <ProgressPanel
          title={title}
          detail="Keep Bleacherbook open."
          progress={task.progress}
          onCancel={task.cancelTask}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  illustration: { alignItems: 'center' },
});
