// Runs in the browser. Every form also works without this script.
const { document, navigator } = globalThis;

function getControlledElement(button) {
  return document.getElementById(button.getAttribute('aria-controls'));
}

function enablePasswordReveal(button) {
  const input = getControlledElement(button);
  button.hidden = false;
  button.addEventListener('click', () => {
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    button.textContent = isMasked ? 'Hide' : 'Show';
  });
}

function enableCopy(button) {
  const source = getControlledElement(button);
  button.hidden = false;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(source.textContent);
      button.textContent = 'Copied';
    } catch {
      document.getSelection().selectAllChildren(source);
      button.textContent = 'Press and hold the code to copy it';
    }
  });
}

/** The response to a second submission would replace the page that shows the recovery code. */
function preventDoubleSubmission(form) {
  const button = form.querySelector('[type=submit]');
  const enableButton = () => (button.disabled = false);
  form.addEventListener('submit', () => (button.disabled = true));
  form.addEventListener('input', enableButton);
  globalThis.addEventListener('pageshow', enableButton);
}

document.querySelectorAll('[data-reveal]').forEach(enablePasswordReveal);
document.querySelectorAll('[data-copy]').forEach(enableCopy);
document.querySelectorAll('form').forEach(preventDoubleSubmission);
