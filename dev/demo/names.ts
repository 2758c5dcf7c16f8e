const list = (names: string) => names.split(/,\s+/);

export const surnames =
  list(`Abad, Agbayani, Aguilar, Alonzo, Aquino, Bautista, Bernardo, Buenaventura, Cabrera,
  Castillo, Castro, Concepcion, Cruz, David, De Guzman, De Leon, De los Santos, Del Rosario, Dimaculangan, Dizon,
  Domingo, Enriquez, Espiritu, Fernandez, Flores, Garcia, Gonzales, Ibañez, Ignacio, Javier, Lacson, Lim, Lopez,
  Macaraeg, Magbanua, Manalo, Mendoza, Mercado, Navarro, Ocampo, Padilla, Panganiban, Pascual, Peña, Ramos, Reyes,
  Rivera, Salazar, Salonga, Santiago, Santos, Soriano, Tan, Tolentino, Torres, Valdez, Velasco, Yap, Zamora`);

export const firstNames = {
  male: list(`Adrian, Andres, Angelo, Bryan, Carlo, Christian, Daniel, Elijah, Emmanuel, Francis, Gabriel, Ivan,
    Jerome, John Mark, John Paul, Jomar, Joshua, Juan Miguel, Justin, Kenneth, Lorenzo, Marco, Nathaniel, Paolo,
    Rafael, Renz, Rey, Vincent`),
  female: list(`Althea, Ana, Andrea, Angelica, Bea, Bianca, Camille, Danica, Erika, Francine, Hannah, Isabel,
    Janelle, Jasmine, Joy, Katrina, Kyla, Liza, Ma. Cristina, Mary Grace, Mia, Nicole, Patricia, Princess, Rhea,
    Samantha, Sofia, Trisha`),
};

export const parentNames = {
  Mother: list('Analyn, Cecilia, Divina, Jocelyn, Lorna, Maricel, Marites, Rosario, Rowena'),
  Father: list('Arnel, Danilo, Eduardo, Ferdinand, Joel, Noel, Reynaldo, Rodel, Rolando'),
};

export const streets = list('Bonifacio St., Burgos St., Del Pilar St., Luna St., Mabini St., Rizal Ave.');
export const barangays = list('Bagong Nayon, Dalig, Dela Paz, San Isidro, San Roque, Santa Cruz');
