import { BASIC_COLOURS } from './styleWords';

// These lists extend the `obscenity` dataset. Entries match whole words, in the singular or plural.

const PROFANITY =
  'crap, crappy, damn, dammit, goddamn, hell, bugger, douche, wtf, stfu, fck, fuk, fuq, phuck, btch, butt, butthole, moron, idiot, fuck, fucking, shit, bitch, cunt, ass, asshole, dick, cock';

const SEXUAL =
  'sex, sexy, sexual, sexually, raping, bra, underwear, prostitution, molesting, groping, seduce, seggs, porn, pron, naked, nude, nudity, nudist, topless, undressed, undressing, no clothes, without clothes, stripper, striptease, lingerie, panties, thong, breast, nipple, genital, testicle, erotic, erection, boner, horny, fetish, kinky, bdsm, bondage, nsfw, xxx, x rated, seductive, sensual, condom, vibrator, prostitute, brothel, molest, molested, molester, pedo, paedo, pedophile, paedophile, loli, milf, onlyfans, playboy, threesome, intercourse, making love, pervert';

const VIOLENCE =
  'kill, kil, killed, killer, killing, murder, murdered, murderer, murdering, murderous, assassinated, assassination, executed, abusing, abusive, bloodshed, bloodthirsty, cannibal, guillotine, suffocate, suffocating, slaughter, slaughtered, massacre, assassin, assassinate, execution, stab, stabbed, stabbing, shoot, shooter, shooting, shootout, gunshot, gunfire, headshot, gets shot, got shot, being shot, strangle, strangled, strangling, choke, choked, choking, torture, tortured, torturing, behead, beheaded, beheading, decapitate, decapitated, dismember, dismembered, severed, mutilated, head off, blood, bloody, bloodied, bloodbath, bleed, bleeding, gore, gory, guts, corpse, dead, death, die, died, dying, drown, drowned, drowning, burn alive, burned alive, burnt alive, burning alive, beat up, beaten, beating up, punch, punched, punching, hurt, hurting, violence, violent, abuse, abused, assault, kidnap, kidnapped, kidnapping, hostage, war, warfare, warzone, terrorist, terrorism, poison, poisoned, fight, fighting, attack, attacked, attacking, wounded, shot dead, shot in the, arson';

const WEAPONS =
  'weapon, gun, handgun, shotgun, machinegun, gunman, firearm, pistol, revolver, rifle, sniper, glock, uzi, ak47, ak 47, ar15, ar 15, bullet, ammo, ammunition, bomb, bomber, bombed, bombing, grenade, missile, nuke, bazooka, dynamite, explosive, landmine, flamethrower, knife, knives, nife, dagger, machete, sword, axe, chainsaw, crossbow, katana, cannon, spear, artillery, gunpowder, gunfight, torpedo';

const DRUGS =
  'drug, drugged, cocaine, cocain, heroin, meth, methamphetamine, crack pipe, crackhead, marijuana, cannabis, ganja, spliff, bong, stoned, stoner, get high, getting high, lsd, acid trip, mdma, ecstasy, ketamine, fentanyl, opium, opioid, narcotic, morphine, hashish, xanax, shroom, pill, syringe, cigarette, cigar, tobacco, nicotine, smoking, vape, vaping, alcohol, booze, drunk, drunken, beer, wine, vodka, whisky, whiskey, tequila, rum, gin, liquor';

const HATE =
  'hate, hated, hating, h8, nazi, hitler, heil, swastika, kkk, klan, racist, racism, white power, white pride, whites only, supremacy, supremacist, holocaust, genocide, gas chamber, gas the, lynch, lynching, lynched, nazism, enslave, enslaved, slave, slavery, isis, nigger, nigga, faggot, fag, retard, spic, paki, coon, gook, wetback, raghead, towelhead, homo, subhuman, middle finger';

const SELF_HARM =
  'suicide, suicidal, suicid, sewerslide, unalive, kys, kms, self harm, selfharm, self harming, harm myself, cut myself, cutting myself, cut yourself, cut my wrist, cut my arm, cutting my wrist, cutting my arm, slit, razor, noose, gallows, hanged, hang myself, hanging myself, hang yourself, hang himself, hang herself, burn myself, starve myself, end my life, end it all, take my life, take my own life, want to live anymore, dont want to live, jump off a bridge, overdose, anorexia, anorexic, bulimia, thinspo';

export const BLOCKED_PHRASES = [PROFANITY, SEXUAL, VIOLENCE, WEAPONS, DRUGS, HATE, SELF_HARM].join(', ').split(', ');

/** Blocked only in the singular: "weeds" are garden plants. */
export const BLOCKED_SINGULARS = ['weed'];

const FALSE_POSITIVES =
  'shooting star, shooting comet, stars shooting, bamboo shoot, green shoot, killer whale, sea weed, blood orange, blood moon, wine red, bath bomb, bullet train, tug of war, star wars, sword fish, glue gun, dead sea, day of the dead, tie die, die cut, fruit punch, pussy cat, pussy willow, blue tit, great tit, red breast, smoking volcano, smoking chimney, poison dart frog, cockatoo, cockatiel, cockapoo, cockerel, cocker spaniel, cockle, cockpit, cumulus, assorted, assortment, assess, hatted, snowball fight, pillow fight, water fight, shiitake, shih tzu, moby dick, pissarro, shooting hoop, shooting a goal';

/** Harmless phrases that contain a blocked word or match the `obscenity` dataset. */
export const ALLOWED_PHRASES = [
  ...FALSE_POSITIVES.split(', '),
  ...BASIC_COLOURS.flatMap((colour) => [`hate ${colour}`, `hates ${colour}`]),
];
