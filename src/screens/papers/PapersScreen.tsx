export function PapersScreen(): null {
  return null;
}
