export function ExplorePage(): null {
  return null;
}
