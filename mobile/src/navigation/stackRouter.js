/**
 * The `UNSTABLE_router` of a stack whose screens have `getId`: navigating to an open screen pops back to it.
 * By default that screen moves to the top, and react-native-screens stops delivering touches after a reorder.
 */
export function extendStackRouter(router) {
  return {
    getStateForAction(state, action, options) {
      const hasRouteId = action.type === 'NAVIGATE' && Boolean(options.routeGetIdList[action.payload.name]);
      const nextAction = hasRouteId ? { ...action, payload: { ...action.payload, pop: true } } : action;
      return router.getStateForAction(state, nextAction, options);
    },
  };
}
