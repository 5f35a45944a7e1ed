import { mountApp } from './mountApp';

mountApp(document.getElementById('root')!);
