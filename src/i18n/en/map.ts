export const map = {};

export const mapErrors = {};
