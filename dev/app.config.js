import { createAppConfig } from '../app.config.js';

export default createAppConfig('../assets');
