// The controls beside the phone frame. This script runs unbundled in desktop.html.

function createSelect({name, options, value, onChange}) {
  const select = document.createElement('select');
  select.append(...options.map(option => new Option(option)));
  select.value = value;
  select.onchange = () => onChange(select.value);
  const label = document.createElement('label');
  label.append(name, select);
  return label;
}

function createOutcomeSelect([name, service]) {
  const label = createSelect({
    name,
    options: service.outcomes,
    value: service.getOutcome(),
    onChange: service.setOutcome,
  });
  service.subscribeToOutcome(outcome => (label.control.value = outcome));
  return label;
}

function reloadApp() {
  // The stand-ins write to localStorage in a timer, which must fire first.
  const {contentWindow} = document.querySelector('iframe');
  contentWindow.setTimeout(() => contentWindow.location.reload());
}

window.addEventListener('previewstart', ({detail: preview}) => {
  const sampleSelect = createSelect({
    name: 'Load sample data',
    options: ['', ...preview.sampleNames],
    value: '',
    onChange: sampleName => preview.loadSamples([sampleName]).then(reloadApp),
  });
  const outcomeSelects = Object.entries(preview.services)
    .filter(([, service]) => service.outcomes)
    .map(createOutcomeSelect);
  document
    .getElementById('controls')
    .replaceChildren(sampleSelect, ...outcomeSelects);
  document.getElementById('reset').onclick = () => {
    localStorage.clear();
    reloadApp();
  };
});
