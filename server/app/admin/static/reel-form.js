const PREVIEW_DELAY_MS = 250;

const form = document.querySelector('#reel-form');
const preview = document.querySelector('#reel-preview');
const previewError = document.querySelector('#preview-error');
const videoInput = document.querySelector('#video');
const videoPlayer = document.querySelector('video');

let previewTimer;
let hasUnsavedChanges = false;

const updatePreview = async () => {
  const body = new FormData(form);
  body.delete('video');
  const response = await fetch('/admin/reels/preview', {
    method: 'POST',
    body,
    redirect: 'error',
  }).catch(() => Response.error());
  previewError.hidden = response.ok;
  if (response.ok) {
    // The server has escaped the editor's text.
    preview.innerHTML = await response.text();
  }
};

form.addEventListener('input', () => {
  hasUnsavedChanges = true;
  form.elements.scheduled_at.required =
    form.elements.status.value === 'scheduled';
  clearTimeout(previewTimer);
  previewTimer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
});

videoInput.addEventListener('change', () => {
  const [file] = videoInput.files;
  const {maxBytes, sizeError} = videoInput.dataset;
  videoInput.setCustomValidity(file?.size > Number(maxBytes) ? sizeError : '');
  if (videoInput.reportValidity() && file) {
    videoPlayer.src = URL.createObjectURL(file);
  }
});

document.addEventListener('submit', event => {
  hasUnsavedChanges &&= event.defaultPrevented;
});

window.addEventListener('beforeunload', event => {
  if (hasUnsavedChanges) {
    event.preventDefault();
  }
});
