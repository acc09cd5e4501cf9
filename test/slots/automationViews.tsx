export const automationTestViews = {};
