import type { ReactElement } from 'react';

import { ProgressPanel } from '@/components/ProgressPanel';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { LongTaskState } from '@/hooks/useLongTask';

interface ProgressStepProps {
  title: string;
  task: Pick<LongTaskState, 'progress' | 'cancelTask'>;
}

export function ProgressStep({ title, task }: ProgressStepProps): ReactElement {
  return (
    <ScrollScreen>
      <ProgressPanel
        title={title}
        detail="Keep Bleacherbook open."
        progress={task.progress}
        onCancel={task.cancelTask}
      />
    </ScrollScreen>
  );
}
