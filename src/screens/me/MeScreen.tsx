export function MeScreen(): null {
  return null;
}
