import startApp from './startApp';
import createServices from './src/services';

startApp(createServices());
