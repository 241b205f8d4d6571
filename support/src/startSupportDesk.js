import { createRoot } from 'react-dom/client';
import { ApiContext } from './hooks.js';
import SupportDesk from './SupportDesk.js';
import './styles.css';

export function startSupportDesk(api) {
  createRoot(document.getElementById('root')).render(
    <ApiContext value={api}>
      <SupportDesk />
    </ApiContext>,
  );
}
