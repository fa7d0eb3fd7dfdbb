export function GroupListPage(): null {
  return null;
}
