export const ruled = { borderStyle: 'thin', borderColor: '#999999', alignVertical: 'center' } as const;
export const shaded = { ...ruled, fontWeight: 'bold', backgroundColor: '#EEEEEE', wrap: true } as const;
