export function KidModeButton(): null {
  return null;
}
