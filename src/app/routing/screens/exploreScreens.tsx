export const exploreScreens = <></>;
