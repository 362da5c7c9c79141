// Connects the form beside the phone frame to `window.preview`, which dev/startPreview.tsx defines.
const form = document.getElementById('controls');
const getPreview = () => document.getElementById('phone').contentWindow.preview;
const getValueProperty = (input) => (input.type === 'checkbox' ? 'checked' : 'value');

function showState() {
  const state = JSON.parse(localStorage.getItem('previewState'));
  if (!state) return;
  for (const input of form.querySelectorAll('[name]')) {
    input[getValueProperty(input)] = state[input.name];
  }
  const widget = document.getElementById('widget');
  const snapshotUri = state.widget?.snapshotUri;
  widget.textContent = state.widget?.message ?? '';
  widget.style.backgroundImage = snapshotUri ? `url("${snapshotUri}")` : '';
}

form.addEventListener('change', ({ target }) => {
  getPreview().updateState({ [target.name]: target[getValueProperty(target)] });
});
form.addEventListener('click', ({ target }) => {
  if (target.dataset.action) getPreview()[target.dataset.action]();
});
window.addEventListener('storage', showState);
showState();
