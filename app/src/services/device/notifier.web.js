// Safari on an iPhone has no notifications outside an installed app.
const isSupported = 'Notification' in window;
const showing = new Set();
let onOpened;

export const notifier = {
  permission: async () => (isSupported ? Notification.permission : 'denied'),
  ask: async () => (isSupported ? Notification.requestPermission() : 'denied'),
  clear: async () => showing.forEach(shown => shown.close()),

  async show({ id, title, body, link }) {
    // The tag makes several open tabs show it once.
    const shown = new Notification(title, { body, tag: id, icon: '/icons/192.png' });
    showing.add(shown);
    shown.onclose = () => showing.delete(shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      onOpened({ id, link });
    };
  },

  onOpened(listener) {
    onOpened = listener;
  },
};
