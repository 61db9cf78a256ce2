import {createRoot} from 'react-dom/client';
import {getElement} from './getElement';
import {PreviewShell} from './shell/PreviewShell';

createRoot(getElement(document, 'root')).render(<PreviewShell />);
