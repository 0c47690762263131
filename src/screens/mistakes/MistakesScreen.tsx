export function MistakesScreen(): null {
  return null;
}
