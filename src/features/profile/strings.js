export default {title: 'Би', signOut: 'Гарах'};
