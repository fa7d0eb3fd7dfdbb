export const roadbookScreens = <></>;
