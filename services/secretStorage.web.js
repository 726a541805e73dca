export const readSecret = async (key) => window.localStorage.getItem(key);

export const writeSecret = async (key, value) => window.localStorage.setItem(key, value);

export const deleteSecret = async (key) => window.localStorage.removeItem(key);
