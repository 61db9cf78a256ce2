import {LANGUAGES} from '@chartwren/domain';
import {useState, type ReactElement} from 'react';
import {CheckboxControl} from '../controls/CheckboxControl';
import {SelectControl} from '../controls/SelectControl';
import {PhoneFrame} from './PhoneFrame';
import {
  COLOR_SCHEMES,
  PHONE_WIDTHS,
  readSettings,
  writeSettings,
  type PreviewSettings,
} from './previewSettings';

export function PreviewShell(): ReactElement {
  const [settings, setSettings] = useState(readSettings);

  const updateSettings = (changes: Partial<PreviewSettings>): void => {
    const updatedSettings = {...settings, ...changes};
    writeSettings(updatedSettings);
    setSettings(updatedSettings);
  };

  return (
    <>
      <header>
        <h1>Chartwren preview</h1>
        <SelectControl
          label="Phone width"
          options={PHONE_WIDTHS}
          defaultValue={settings.width}
          onChange={width => updateSettings({width})}
        />
        <SelectControl
          label="System language"
          options={LANGUAGES}
          defaultValue={settings.language}
          onChange={language => updateSettings({language})}
        />
        <SelectControl
          label="Appearance"
          options={COLOR_SCHEMES}
          defaultValue={settings.colorScheme}
          onChange={colorScheme => updateSettings({colorScheme})}
        />
        <CheckboxControl
          label="Second phone"
          defaultValue={settings.phoneCount === '2'}
          onChange={isOn => updateSettings({phoneCount: isOn ? '2' : '1'})}
        />
      </header>
      <main>
        <PhoneFrame phoneId="1" settings={settings} />
        {settings.phoneCount === '2' && (
          <PhoneFrame phoneId="2" settings={settings} />
        )}
      </main>
    </>
  );
}
