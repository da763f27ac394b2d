/** A local JPEG in the form that this platform's FormData takes. */
export const photoPart = async uri => ({ uri, name: "photo.jpg", type: "image/jpeg" });
