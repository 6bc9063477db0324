export type TabRoutes = {
  Watch: undefined;
};
