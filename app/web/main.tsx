import { createRoot } from 'react-dom/client';
import { App } from '../src/shell/App';
import { startApp } from '../src/shell/start';

startApp();
createRoot(document.getElementById('root') as HTMLElement).render(<App />);
