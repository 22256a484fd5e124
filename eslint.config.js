import { workspaceConfig } from "./packages/eslint-config/index.js";

export default workspaceConfig(import.meta.dirname);
