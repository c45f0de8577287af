import { Suspense, use, type ReactElement } from 'react';

import type { Services } from '@/stores/Services';

import App from '../App';

interface DevAppProps {
  services: Promise<Services>;
}

function ResolvedApp({ services }: DevAppProps): ReactElement {
  return <App services={use(services)} />;
}

/** Renders the app once `services` resolves. */
export function DevApp({ services }: DevAppProps): ReactElement {
  return (
    <Suspense>
      <ResolvedApp services={services} />
    </Suspense>
  );
}
