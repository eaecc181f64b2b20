document.addEventListener('submit', event => {
  const {confirmation} = event.target.dataset;
  if (confirmation && !window.confirm(confirmation)) {
    event.preventDefault();
  }
});
