import { createRoot } from 'react-dom/client';
import { palettes, type ColorName } from '../../src/theme/tokens';
import { connectStage } from './connection';
import { Phone } from './Phone';
import { Room } from './Room';

for (const name of Object.keys(palettes.light) as ColorName[]) {
  document.body.style.setProperty(`--${name}`, `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`);
}

const root = createRoot(document.body.appendChild(document.createElement('main')));

void connectStage((reason) => root.render(<p role="alert">{reason}</p>)).then((stage) =>
  root.render(
    <>
      <Phone {...stage} />
      <Room {...stage} />
    </>,
  ),
);
