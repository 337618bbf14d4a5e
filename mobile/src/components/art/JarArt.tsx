import { memo, type ReactElement } from 'react';
import { Deferred } from '../layout/Deferred';
import { Canvas } from './drawing';
import { Jar, type JarContents } from './props/Jar';

export const JarArt = memo(function JarArt({ size, ...contents }: JarContents & { size: number }): ReactElement {
  return (
    <Canvas size={size}>
      <Deferred>
        <Jar x={50} y={50} {...contents} />
      </Deferred>
    </Canvas>
  );
});
