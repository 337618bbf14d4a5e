import type { ReactElement } from 'react';
import { useFamily } from '../../src/hooks/useFamily';
import { ParentScreen } from '../../src/navigation/ParentScreen';

export function HomeScreen(): ReactElement {
  return <ParentScreen title={useFamily().name} />;
}
