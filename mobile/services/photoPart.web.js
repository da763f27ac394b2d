export const photoPart = async uri => (await fetch(uri)).blob();
