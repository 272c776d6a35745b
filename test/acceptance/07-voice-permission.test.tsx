import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '../support/fake-services';
import { press, renderApp } from '../support/render-app';

test.each(['denied', 'blocked'])(
  'with the microphone %s, Voice explains it, offers Open settings and does not record',
  async (status) => {
    const services = createFakeServices();
    services.permissions.statuses.microphone = status;
    await renderApp(services);

    await press('Translate speech');
    await press('Open settings');

    expect(screen.getByText(/needs the microphone to hear what you say/)).toBeOnTheScreen();
    expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Record Gujarati' })).toBeNull();
    expect(services.audioRecorder.start).not.toHaveBeenCalled();
  },
);
