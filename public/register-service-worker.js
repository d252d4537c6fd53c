// Browsers offer service workers only over HTTPS or on localhost. Elsewhere the app needs the network to start.
// Waiting for `load` keeps the worker's downloads from competing with the first start.
window.addEventListener('load', () => {
    navigator.serviceWorker?.register('/app/service-worker.js').catch((error) => {
        console.warn('The app could not be stored for offline use.', error);
    });
});
