// Takes the place of expo-router/_ctx in the web build, whose first script holds only the layouts.
// The router's own lazy routes draw nothing while they wait, and never try again after a failure.
import { loadedRoute } from '../../stores/workingCode.web.js';

const layouts = require.context('../../app', true, /_layout\.js$/);

export const ctx = (file) => (layouts.keys().includes(file) ? layouts(file) : loadedRoute(file));
ctx.keys = () => JSON.parse(process.env.EXPO_PUBLIC_ROUTE_FILES);
