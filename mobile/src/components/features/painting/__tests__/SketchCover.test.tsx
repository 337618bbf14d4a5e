import { render, screen } from '@testing-library/react-native';
import { ClipPath } from 'react-native-svg';
import { SketchCover } from '../SketchCover';

test('new paint remounts the clip path, which Android would otherwise cache', () => {
  render(<SketchCover sceneId="seaside" seed={1} painted={10} />);
  const previousClipPath = screen.UNSAFE_getByType(ClipPath).instance;

  screen.rerender(<SketchCover sceneId="seaside" seed={1} painted={11} />);

  expect(screen.UNSAFE_getByType(ClipPath).instance).not.toBe(previousClipPath);
});
