import { createRoot } from 'react-dom/client';

import './configureZod';
import { ControlPage } from './ControlPage';

createRoot(document.getElementById('root')!).render(<ControlPage />);
