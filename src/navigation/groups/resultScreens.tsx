export type ResultParamList = {
  Processing: { paperId: string };
  Result: { paperId: string };
  TouchUp: { target: 'page' | 'mistake'; id: string; showSpots?: boolean };
};

export const resultScreens = null;
