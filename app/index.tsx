import type { ReactElement } from 'react';
import { Panel } from '../src/shared/components/Panel';
import { Words } from '../src/shared/components/Words';

export default function SkyRoute(): ReactElement {
  return (
    <Panel look="hero">
      <Words size="title" hue="hero-print">
        Waiting for the next arrival
      </Words>
    </Panel>
  );
}
