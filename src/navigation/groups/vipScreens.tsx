export type VipParamList = {
  Paywall: undefined;
};

export const vipScreens = null;
