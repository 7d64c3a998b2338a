// Expo starts a browser from this file, and a development build from index.native.ts.
import "./preview/main";
