import type {ReactElement} from 'react';
import {PHONE_HEIGHT_BY_WIDTH, type PreviewSettings} from './previewSettings';

interface Props {
  phoneId: string;
  settings: PreviewSettings;
}

/** The iframe keeps Modal, Dimensions and layout direction inside the frame. */
export function PhoneFrame({phoneId, settings}: Props): ReactElement {
  const {width, language, colorScheme} = settings;
  const query = new URLSearchParams({phoneId, language});
  return (
    <section className="phone" aria-label={`Phone ${phoneId}`}>
      <div className="bezel">
        <div className="screen">
          <iframe
            title={`Phone ${phoneId} screen`}
            src={`/phone.html?${query}`}
            width={width}
            height={PHONE_HEIGHT_BY_WIDTH[width]}
            style={{colorScheme}}
          />
          <div className="camera-cutout" />
          <div className="home-indicator" />
        </div>
      </div>
      {/* phoneEntry.tsx renders the phone's controls into this element. */}
      <aside className="controls" id={`controls-${phoneId}`} />
    </section>
  );
}
