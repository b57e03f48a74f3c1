import { renderScreen } from './renderScreen';

function FailingScreen(): never {
  throw new Error('render failed');
}

it('rejects with the error of a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await expect(renderScreen(FailingScreen)).rejects.toThrow('render failed');
});
